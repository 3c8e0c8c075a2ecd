from io import BytesIO
from tempfile import NamedTemporaryFile

import av
import numpy as np

from tests.media.factories import create_media
from waywell.database import db
from waywell.media.models import MediaKind
from waywell.tours.models import Tour, TourStatus

AUDIO_RATE = 44100


def create_tour(place, description="A level room with wide aisles.", **values):
    """A ready tour, without files."""
    video = create_media(kind=MediaKind.VIDEO, width=920, height=360)
    defaults = {"status": TourStatus.READY, "video": video}
    tour = Tour(place_id=place.id, description=description, **{**defaults, **values})
    db.session.add(tour)
    db.session.flush()
    return tour


def build_video_file(size=(720, 360), frame_count=5, frame_rate=5, audio_layout=None):
    """An MP4 whose red channel rises from left to right, with a tone if `audio_layout` is set."""
    width, height = size
    pixels = np.zeros((height, width, 3), np.uint8)
    pixels[:, :, 0] = np.linspace(0, 255, width)
    with NamedTemporaryFile() as file:
        write_video(file.name, pixels, frame_count, frame_rate, audio_layout)
        return BytesIO(file.read())


def write_video(path, pixels, frame_count, frame_rate, audio_layout):
    height, width, _ = pixels.shape
    with av.open(path, "w", format="mp4", options={"movflags": "+faststart"}) as container:
        video = container.add_stream(
            "libx264", rate=frame_rate, width=width, height=height, options={"preset": "ultrafast"}
        )
        if audio_layout:
            audio = container.add_stream("aac", rate=AUDIO_RATE, layout=audio_layout)
            times = np.arange(int(AUDIO_RATE * frame_count / frame_rate)) / AUDIO_RATE
            samples = np.tile(0.5 * np.sin(2 * np.pi * 440 * times), (audio.cctx.channels, 1))
            tone = av.AudioFrame.from_ndarray(samples.astype(np.float32), "fltp", audio_layout)
            tone.sample_rate = AUDIO_RATE
            tone.pts = 0
            container.mux(audio.encode(tone) + audio.encode(None))
        frame = av.VideoFrame.from_ndarray(pixels).reformat(format="yuv420p")
        for frame_index in range(frame_count):
            frame.pts = frame_index
            container.mux(video.encode(frame))
        container.mux(video.encode(None))
