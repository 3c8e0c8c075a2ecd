"""Transcodes a 2:1 equirectangular video into the rendition that the players pan.

The rendition spans 460° by 120°: the full circle, then its first 100° again, so that a view of
up to 100° can start at any heading without crossing an edge.
"""

import errno
import math
from collections.abc import Iterator
from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.filter import Graph

from waywell.media.photos import save_jpeg
from waywell.media.storage import sync_path
from waywell.media.videos import (
    MAX_DURATION_SECONDS,
    TOO_LONG_VIDEO_MESSAGE,
    UNREADABLE_VIDEO_MESSAGE,
    open_video,
)

OVERLAP_DEGREES = 100
VERTICAL_DEGREES = 120
# Gives 3680 by 960 pixels. Many phones cannot decode a frame wider than 4096.
MAX_PIXELS_PER_DEGREE = 8
MAX_FRAME_RATE = Fraction(30)
ASPECT_RATIO_TOLERANCE = 0.01
ENCODER_OPTIONS = {
    "preset": "veryfast",
    "crf": "23",
    "maxrate": "8M",
    "bufsize": "16M",
    "colorspace": "bt709",
}
DAMAGED_VIDEO_MESSAGE = "This video is damaged or incomplete. Export it again, then upload it."


class UnusableVideoError(Exception):
    """The message is shown to moderators."""


def write_rendition(source_path: Path, video_path: Path, poster_path: Path) -> tuple[int, int]:
    """Write the rendition and its first frame, and return the frame size."""
    try:
        with (
            open_video(source_path) as source,
            av.open(str(video_path), "w", options={"movflags": "+faststart"}) as output,
        ):
            size = transcode(source, output)
    except av.FFmpegError as error:
        if error.errno == errno.ENOSPC:
            raise
        raise UnusableVideoError(DAMAGED_VIDEO_MESSAGE) from error
    sync_path(video_path)
    with open_video(video_path) as rendition:
        poster = next(rendition.decode(video=0)).to_image()
        save_jpeg(poster, poster_path)
    return size


def transcode(source: InputContainer, output: OutputContainer) -> tuple[int, int]:
    source_video = source.streams.video[0]
    source_video.cctx.thread_type = "AUTO"
    check_projection(source_video)
    pixels_per_degree = min(MAX_PIXELS_PER_DEGREE, math.ceil(source_video.cctx.width / 360))
    source_rate = source_video.average_rate or MAX_FRAME_RATE
    frame_rate = min(MAX_FRAME_RATE, Fraction(source_rate.numerator, source_rate.denominator))

    video = output.add_stream("libx264", rate=frame_rate, options=ENCODER_OPTIONS)
    video.cctx.width = (360 + OVERLAP_DEGREES) * pixels_per_degree
    video.cctx.height = VERTICAL_DEGREES * pixels_per_degree
    video.cctx.thread_type = "AUTO"
    # A track that FFmpeg cannot decode, such as Apple's spatial audio, has no codec context.
    source_audio = [stream for stream in source.streams.audio if stream.cctx][:1]
    audio = output.add_stream("aac", rate=48000, layout="stereo") if source_audio else None

    graph = None
    for packet in source.demux(source_video, *source_audio):
        for frame in packet.decode():
            if isinstance(frame, av.AudioFrame) and audio:
                output.mux(audio.encode(frame))
            elif isinstance(frame, av.VideoFrame):
                graph = graph or build_filter_graph(frame, pixels_per_degree, frame_rate)
                graph.push(frame)
                encode_filtered_frames(graph, video, output)
                end_seconds = float(((frame.pts or 0) + frame.duration) * (frame.time_base or 0))
    if graph is None:
        raise UnusableVideoError(UNREADABLE_VIDEO_MESSAGE)
    check_complete(source_video, end_seconds)

    graph.push(None)
    encode_filtered_frames(graph, video, output)
    output.mux(video.encode(None))
    if audio:
        output.mux(audio.encode(None))
    return video.cctx.width, video.cctx.height


def check_projection(stream: av.VideoStream) -> None:
    if not stream.cctx or not stream.cctx.height:
        raise UnusableVideoError(UNREADABLE_VIDEO_MESSAGE)
    width, height = stream.cctx.width, stream.cctx.height
    aspect_ratio = Fraction(width, height) * (stream.sample_aspect_ratio or 1)
    if not math.isclose(aspect_ratio, 2, rel_tol=ASPECT_RATIO_TOLERANCE):
        raise UnusableVideoError(
            f"This video is {width} × {height} pixels. A 360° tour must be twice "
            "as wide as it is tall. Export it as “equirectangular” from your camera’s app."
        )


def check_complete(stream: av.VideoStream, end_seconds: float) -> None:
    """A truncated file decodes without an error, but ends before its header says."""
    declared_seconds = (stream.duration or 0) * (stream.time_base or 0)
    if end_seconds < declared_seconds - 1:
        raise UnusableVideoError(DAMAGED_VIDEO_MESSAGE)


def build_filter_graph(frame: av.VideoFrame, pixels_per_degree: int, frame_rate: Fraction) -> Graph:
    if frame.rotation % 180:
        raise UnusableVideoError("This video is on its side. Export it upright, then upload it.")
    width, height = 360 * pixels_per_degree, 180 * pixels_per_degree
    graph = Graph()
    split = graph.add("split")
    graph.link_nodes(
        graph.add_buffer(
            width=frame.width, height=frame.height, format=frame.format, time_base=frame.time_base
        ),
        graph.add("fps", str(frame_rate)),
        # A camera that hangs from the ceiling records upside down and notes it in the header.
        *([graph.add("hflip"), graph.add("vflip")] if frame.rotation else []),
        graph.add("scale", f"{width}:{height}:out_range=tv:out_color_matrix=bt709"),
        graph.add("format", "yuv420p"),
        graph.add("setsar", "1"),
        graph.add("crop", f"{width}:{VERTICAL_DEGREES * pixels_per_degree}"),
        split,
    )
    overlap = graph.add("crop", f"{OVERLAP_DEGREES * pixels_per_degree}:ih:0:0")
    stack = graph.add("hstack")
    split.link_to(stack, 0, 0)
    split.link_to(overlap, 1, 0)
    overlap.link_to(stack, 0, 1)
    stack.link_to(graph.add("buffersink"))
    graph.configure()
    return graph


def encode_filtered_frames(graph: Graph, stream: av.VideoStream, output: OutputContainer) -> None:
    for frame in pull_frames(graph):
        # The upload's header was checked, but a header can understate the duration.
        if (frame.time or 0) > MAX_DURATION_SECONDS + 1:
            raise UnusableVideoError(TOO_LONG_VIDEO_MESSAGE)
        # Otherwise the encoder would copy the source's choice of key frames.
        frame.pict_type = av.video.frame.PictureType.NONE
        output.mux(stream.encode(frame))


def pull_frames(graph: Graph) -> Iterator[av.VideoFrame]:
    while True:
        try:
            yield graph.vpull()
        except (av.BlockingIOError, av.EOFError):
            return
