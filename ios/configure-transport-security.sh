#!/bin/sh
# Xcode build phase: only a debug build may use cleartext, to reach Metro and the dev server.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ "${API_URL#https://}" = "$API_URL" ]; then
  echo "error: API_URL must start with https:// in a release build, got $API_URL" >&2
  exit 1
fi
