#!/bin/sh
# An Xcode build phase: copies the town's map into the app as tiles/{z}/{x}/{y}.png.
set -e

cd "$SRCROOT/.."
bundled="${TARGET_BUILD_DIR:?}/${UNLOCALIZED_RESOURCES_FOLDER_PATH:?}/tiles"
rm -rf "$bundled"

if [ -n "$TOWN_DIR" ] && [ -d "$TOWN_DIR/tiles" ]; then
  cp -R "$TOWN_DIR/tiles" "$bundled"
elif [ "$CONFIGURATION" = Debug ]; then
  echo "warning: TOWN_DIR names no town folder with tiles, so the map will have no streets."
else
  echo "error: A release build needs TOWN_DIR to name a town folder with tiles. See docs/phone-builds.md." >&2
  exit 1
fi
