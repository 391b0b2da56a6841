"""Discovers the test receiver with pychromecast, drives it and prints what pychromecast saw."""

import json
import os
import sys
import time

import pychromecast

TIMEOUT_SEC = 30
friendly_name, media_url, subtitle_url = sys.argv[1:]


def wait_until(is_done):
    deadline = time.monotonic() + TIMEOUT_SEC
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition at line {is_done.__code__.co_firstlineno}")
        time.sleep(0.02)


casts, _browser = pychromecast.get_listed_chromecasts(
    friendly_names=[friendly_name], discovery_timeout=TIMEOUT_SEC
)
cast = casts[0]
cast.wait(TIMEOUT_SEC)
controller = cast.media_controller
status = controller.status
result = {"modelName": cast.model_name, "id": cast.uuid.hex}

controller.play_media(
    media_url, "video/mp4", title="Clip", subtitles=subtitle_url, subtitle_id=7
)
wait_until(lambda: status.player_state == "PLAYING")
result["title"] = status.title
result["durationSec"] = status.duration
result["initialTrackIds"] = list(status.current_subtitle_tracks)

controller.disable_subtitle()
wait_until(lambda: not status.current_subtitle_tracks)
controller.enable_subtitle(7)
wait_until(lambda: status.current_subtitle_tracks)
result["enabledTrackIds"] = list(status.current_subtitle_tracks)

controller.seek(20)
controller.pause()
wait_until(lambda: status.player_state == "PAUSED" and status.current_time >= 20)
result["pausedPositionSec"] = status.current_time

print(json.dumps(result), flush=True)
# pychromecast's threads would keep the process alive.
os._exit(0)
