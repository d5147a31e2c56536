#!/bin/sh
# An Xcode build phase: Metro and the dev server speak plain HTTP, which only a debug build may use.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
