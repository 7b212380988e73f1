#!/bin/bash
# Xcode's "Bundle React Native code and images" build phase.
set -e

export PROJECT_ROOT="$(dirname "$PROJECT_DIR")"

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = *Debug* ]]; then
  # Debug builds load dev/phoneEntry from Metro.
  export SKIP_BUNDLING=1
else
  set -a
  source "$PROJECT_ROOT/scripts/expo.env"
  NODE_ENV=production
  ENTRY_FILE="$PROJECT_ROOT/index.js"
  BUNDLE_COMMAND=export:embed
  CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
  set +a

  # Only Metro and the development API need HTTP on the local network.
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
