import {
  buildFrameAnalysis,
  NO_FACE,
} from '../../../../test/factories/frameAnalysis';
import { buildCapturedFrame } from '../../../../test/fakes/camera';
import { FrameLoop } from './frameLoop';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startLoop() {
  const frame = buildCapturedFrame();
  const handlers = {
    analyzeFrame: jest.fn(async () => buildFrameAnalysis()),
    onFrameAnalyzed: jest.fn(),
    onAnalysisError: jest.fn(),
    onCameraError: jest.fn(),
  };
  const loop = new FrameLoop(async () => frame, handlers);
  loop.start();
  return { loop, frame, ...handlers };
}

function createSlowAnalysis(durationMs) {
  return () =>
    new Promise(resolve =>
      setTimeout(resolve, durationMs, buildFrameAnalysis()),
    );
}

test('analyses a frame every 2 s', async () => {
  const { analyzeFrame } = startLoop();

  await jest.advanceTimersByTimeAsync(6100);

  expect(analyzeFrame).toHaveBeenCalledTimes(4);
});

test('keeps one request in flight', async () => {
  const { loop, analyzeFrame } = startLoop();
  analyzeFrame.mockImplementation(createSlowAnalysis(4500));
  await jest.advanceTimersByTimeAsync(1000);

  loop.requestFrame();
  await jest.advanceTimersByTimeAsync(3000);

  expect(analyzeFrame).toHaveBeenCalledTimes(1);
});

test('requestFrame skips the wait', async () => {
  const { loop, analyzeFrame } = startLoop();
  await jest.advanceTimersByTimeAsync(100);

  loop.requestFrame();
  await jest.advanceTimersByTimeAsync(100);

  expect(analyzeFrame).toHaveBeenCalledTimes(2);
});

test('crops to a found face, and returns to the whole frame when it is lost', async () => {
  const { frame, analyzeFrame } = startLoop();
  analyzeFrame
    .mockResolvedValueOnce(buildFrameAnalysis())
    .mockResolvedValueOnce(buildFrameAnalysis(NO_FACE));

  await jest.advanceTimersByTimeAsync(4100);

  expect(frame.encodeJpeg.mock.calls).toEqual([
    [40, undefined],
    [90, { x: 410, y: 720, width: 240, height: 240 }],
    [40, undefined],
  ]);
});

test('releases a frame whose analysis fails', async () => {
  const { frame, analyzeFrame, onAnalysisError } = startLoop();
  analyzeFrame.mockRejectedValue({ code: 'timeout' });

  await jest.advanceTimersByTimeAsync(100);

  expect(onAnalysisError).toHaveBeenCalledWith({ code: 'timeout' });
  expect(frame.release).toHaveBeenCalledTimes(1);
});

test('reports a failed encoding as a camera error', async () => {
  const { frame, onCameraError } = startLoop();
  frame.encodeJpeg.mockRejectedValue(new Error('Disk full.'));

  await jest.advanceTimersByTimeAsync(100);

  expect(onCameraError).toHaveBeenCalledTimes(1);
});

test('drops a result that arrives after stop', async () => {
  const { loop, analyzeFrame, onFrameAnalyzed } = startLoop();
  analyzeFrame.mockImplementation(createSlowAnalysis(1000));
  await jest.advanceTimersByTimeAsync(100);

  loop.stop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(onFrameAnalyzed).not.toHaveBeenCalled();
});
