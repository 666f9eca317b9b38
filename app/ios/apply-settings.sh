# A build phase: refuses a release that names no server, and bundles Firebase's settings when there are any.
set -e

if [ "$CONFIGURATION" = Release ] && ! echo "$SERVER_HOST" | grep -Eqx '[a-z0-9.-]+(:[0-9]+)?'; then
  echo "error: Set SERVER_HOST in app/phone.local.xcconfig to a host, such as records.example.org."
  exit 1
fi

if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
