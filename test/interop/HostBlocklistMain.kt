package app.beamlet.browserengine

import java.net.URI

/** Takes a comma-separated host list, then pairs of request URL and page URL. Prints one Boolean for each pair. */
fun main(args: Array<String>) {
    // No host in the cases has a public suffix of more than one label.
    val blocklist = HostBlocklist(args[0].split(",")) { host -> host.split(".").takeLast(2).joinToString(".") }
    for ((url, pageUrl) in args.drop(1).chunked(2)) {
        println(blocklist.isBlocked(URI(url).host, URI(pageUrl).host))
    }
}
