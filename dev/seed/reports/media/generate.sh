#!/usr/bin/env bash
# Regenerates the media of the seeded reports with ffmpeg. The results are committed.
set -euo pipefail
cd "$(dirname "$0")"
output_directory=../../../media/files

for name in bell-tower candles; do
  ffmpeg -y -loglevel error -i "$name.svg" -q:v 4 -pix_fmt yuvj420p "$output_directory/report-$name.jpg"
done
ffmpeg -y -loglevel error -i "$output_directory/video.mp4" -t 42 -vn -c:a copy -movflags +faststart \
  "$output_directory/report-voice.m4a"
