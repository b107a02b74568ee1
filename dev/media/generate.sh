#!/usr/bin/env bash
# Regenerates the audio and video in files/ with ffmpeg. The results are committed.
set -euo pipefail
cd "$(dirname "$0")/files"

bells="aevalsrc='0.4*sin(2*PI*(294+49*mod(floor(t)*3,4))*t)*exp(-3*mod(t,1))':s=16000"
encode() { ffmpeg -y -loglevel error "$@"; }

encode -f lavfi -i "$bells" -t 8 -b:a 16k -reservoir 0 -write_xing 0 -id3v2_version 0 bells.mp3

encode -f lavfi -i 'color=0x12315A:s=480x270:r=5' -i ../../../assets/images/splash.png \
  -f lavfi -i "$bells" -t 120 \
  -filter_complex "[1]scale=140:-1[cross];[0][cross]overlay=(W-w)/2:50,drawtext=text='%{pts\:gmtime\:0\:%M\\\\\:%S}':fontcolor=0xE6C66E:fontsize=20:x=(w-tw)/2:y=210" \
  -c:v libx264 -pix_fmt yuv420p -crf 32 -g 50 -c:a aac -b:a 12k -movflags +faststart video.mp4

encode -i video.mp4 -c copy -f hls -hls_time 10 -hls_playlist_type vod -hls_segment_type fmp4 \
  -hls_flags single_file channel.m3u8
