package app.beamlet.mediaserver.test

import app.beamlet.mediaserver.core.MediaServer
import java.io.File
import java.net.URI
import java.net.URLDecoder

// Drives the server core as the Android binding does. Each line of standard input is one call, as
// space-separated, percent-encoded fields: id, name, arguments. Each line of output is JSON.

private fun encodeJson(value: Any?): String =
    when (value) {
        is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "${encodeJson(it.key)}:${encodeJson(it.value)}" }
        is String -> value.map { "\\u" + Integer.toHexString(it.code).padStart(4, '0') }.joinToString("", "\"", "\"")
        else -> value.toString()
    }

private fun sendMessage(vararg fields: Pair<String, Any?>) = println(encodeJson(mapOf(*fields)))

private fun parseHeaders(fields: List<String>) = fields.chunked(2).associate { (name, value) -> name to value }

private fun runCall(
    server: MediaServer,
    name: String,
    args: List<String>,
    onResult: (Result<Any?>) -> Unit,
) {
    val requestId = args.firstOrNull()?.toIntOrNull() ?: 0
    when (name) {
        "start" -> onResult(runCatching { server.start(args[0], args[1].toInt(), args[2].toInt()) })
        "stop" -> onResult(runCatching { server.stop() }.map { null })
        "sendHead" -> server.submitCall(requestId, onResult) { sendHead(args[1].toInt(), parseHeaders(args.drop(2))) }
        "sendText" -> server.submitCall(requestId, onResult) { sendText(args[1]) }
        "sendFile" -> server.submitCall(requestId, onResult) { sendFile(args[1], args[2].toLong(), args[3].toLong()) }
        "openRemote" -> server.submitCall(requestId, onResult) { openRemote(args[1], parseHeaders(args.drop(2))) }
        "sendRemoteBody" -> server.submitCall(requestId, onResult) { sendRemoteBody() }
        "finishResponse" -> onResult(runCatching { server.finishResponse(requestId) }.map { null })
        "abortResponse" -> onResult(runCatching { server.abortResponse(requestId) }.map { null })
        else -> error("Unknown call $name")
    }
}

fun main() {
    val server =
        MediaServer(
            openFile = { uri -> File(URI(uri)).inputStream() },
            onRequest = { request -> sendMessage("request" to request) },
            onFailure = { sendMessage("isFailure" to true) },
        )
    generateSequence(::readlnOrNull).forEach { line ->
        val fields = line.split(" ").map { URLDecoder.decode(it, "UTF-8") }
        runCall(server, fields[1], fields.drop(2)) { result ->
            val outcome = result.fold({ "result" to it }, { "error" to it.toString() })
            sendMessage("callId" to fields[0].toInt(), outcome)
        }
    }
    server.stop()
}
