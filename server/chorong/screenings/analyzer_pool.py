"""Runs frame analysis on a fixed number of threads, behind a bounded queue."""

import logging
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from typing import TypeVar

from django.conf import settings
from django.utils.module_loading import import_string

from chorong.common.errors import ApiError, ErrorCode, UnavailableError
from chorong.frame_analysis.decoding import InvalidFrameError, decode_frame
from chorong.frame_analysis.results import FrameAnalysis, FrameAnalyzer

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


class AnalyzerPool:
    """Each thread owns one analyzer, because an analyzer is not thread-safe."""

    def __init__(
        self, create_analyzer: Callable[[], FrameAnalyzer], *, thread_count: int, queue_size: int
    ) -> None:
        self._create_analyzer = create_analyzer
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="analyzer")
        self._capacity = threading.BoundedSemaphore(thread_count + queue_size)
        self._thread_state = threading.local()

    def run_job(self, job: Callable[[FrameAnalyzer], Result]) -> Result:
        """Return job(analyzer). When the queue is full, refuse at once."""
        if not self._capacity.acquire(blocking=False):
            raise UnavailableError(ErrorCode.ANALYZER_OVERLOADED, "The analyzer's queue is full.")
        try:
            return self._executor.submit(lambda: job(self._get_thread_analyzer())).result()
        except InvalidFrameError as error:
            raise ApiError(ErrorCode(error.code), str(error), field="frame") from error
        except Exception as error:
            logger.exception("Frame analysis failed.")
            raise UnavailableError(
                ErrorCode.ANALYZER_FAILED, "The analyzer failed on this frame."
            ) from error
        finally:
            self._capacity.release()

    def _get_thread_analyzer(self) -> FrameAnalyzer:
        if not hasattr(self._thread_state, "analyzer"):
            self._thread_state.analyzer = self._create_analyzer()
        analyzer: FrameAnalyzer = self._thread_state.analyzer
        return analyzer


_pool_creation_lock = threading.Lock()


def get_analyzer_pool() -> AnalyzerPool:
    # functools.cache alone lets concurrent first calls each create a pool.
    with _pool_creation_lock:
        return _create_pool(settings.FRAME_ANALYZER_CLASS)


@cache
def _create_pool(analyzer_class_path: str) -> AnalyzerPool:
    return AnalyzerPool(
        import_string(analyzer_class_path),
        thread_count=settings.FRAME_ANALYZER_THREAD_COUNT,
        queue_size=settings.FRAME_ANALYZER_QUEUE_SIZE,
    )


def analyze_jpeg(*, jpeg: bytes, focal_length_px: float | None) -> FrameAnalysis:
    # Decoding is part of the job, so the pool also bounds the memory of decoded frames.
    return get_analyzer_pool().run_job(
        lambda analyzer: analyzer.analyze_frame(decode_frame(jpeg), focal_length_px)
    )
