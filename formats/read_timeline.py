"""Prints, as JSON, what OpenTimelineIO finds in a file. Arguments: the file and, for an EDL, its rate."""
import json
import sys

import opentimelineio as otio

path, *rate = sys.argv[1:]
timeline = otio.adapters.read_from_file(path, **({"rate": float(rate[0])} if rate else {}))


def markers_of(item):
    return [
        {
            "name": marker.name,
            "comment": marker.comment or marker.metadata.get("fcp_xml", {}).get("comment"),
            "color": marker.color,
            "frame": marker.marked_range.start_time.value,
            "length": marker.marked_range.duration.value,
            "rate": marker.marked_range.start_time.rate,
        }
        for marker in item.markers
    ]


clips = [
    {
        "frame": clip.source_range.start_time.value,
        "length": clip.source_range.duration.value,
        "comments": list(clip.metadata.get("cmx_3600", {}).get("comments", [])),
        "markers": markers_of(clip),
    }
    for clip in timeline.find_clips()
]
start = timeline.global_start_time
print(
    json.dumps(
        {
            "name": timeline.name,
            "start": None if start is None else start.value,
            "length": timeline.duration().value,
            "markers": markers_of(timeline.tracks),
            "clips": clips,
        }
    )
)
