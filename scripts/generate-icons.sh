#!/usr/bin/env bash
# Renders assets/brand/icon.svg to the PNG files of both native projects. Needs rsvg-convert.
# Android 8 and later use the vector in res/drawable/ic_launcher_foreground.xml instead.
set -euo pipefail
cd "$(dirname "$0")/.."

render_icon() {
  local pixel_size=$1 output_path=$2
  rsvg-convert --width "$pixel_size" --height "$pixel_size" --output "$output_path" "${@:3}" assets/brand/icon.svg
}

for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  render_icon "${entry#*:}" "android/app/src/main/res/mipmap-${entry%:*}/ic_launcher.png"
done

asset_catalog=ios/Khidki/Images.xcassets
render_icon 192 "$asset_catalog/LaunchIcon.imageset/icon@2x.png"
render_icon 288 "$asset_catalog/LaunchIcon.imageset/icon@3x.png"
# The App Store requires an opaque square; iOS rounds the corners.
render_icon 1024 "$asset_catalog/AppIcon.appiconset/icon.png" --background-color '#2563EB'
