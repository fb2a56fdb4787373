"""Run in Blender: prints the scene's markers and text blocks as one line of JSON."""
import json

import bpy

markers = [{"frame": m.frame, "name": m.name, "note": m.get("note")} for m in bpy.context.scene.timeline_markers]
print("SCENE", json.dumps({"markers": markers, "texts": [text.as_string() for text in bpy.data.texts]}))
