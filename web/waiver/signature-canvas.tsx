import { useId, useLayoutEffect, useRef } from "preact/hooks";
import SignaturePad from "signature_pad";

import type { SignaturePoint } from "../../lib/api/schema";

/** Time between restored points. The pad derives its line width from their speed. */
const POINT_INTERVAL_MS = 16;

type SignatureCanvasProps = {
  signerName: string;
  strokes: SignaturePoint[][];
  error: string | undefined;
  onChange: (strokes: SignaturePoint[][]) => void;
};

export function SignatureCanvas({ signerName, strokes, error, onChange }: SignatureCanvasProps) {
  const errorId = useId();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<SignaturePad>(null);
  const latestPropsRef = useRef({ strokes, onChange });

  useLayoutEffect(() => {
    latestPropsRef.current = { strokes, onChange };
    if (strokes.length === 0 && !padRef.current?.isEmpty()) padRef.current?.clear();
  }, [strokes, onChange]);

  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new SignaturePad(canvas, {
      penColor: getComputedStyle(canvas).color,
      minWidth: 1,
      minDistance: 2,
    });
    pad.addEventListener("endStroke", () => latestPropsRef.current.onChange(readStrokes(pad)));
    // Resizing a canvas erases it, as when the phone is rotated.
    const observer = new ResizeObserver(() =>
      redrawPad(pad, canvas, latestPropsRef.current.strokes),
    );
    observer.observe(canvas);
    padRef.current = pad;
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  return (
    <div className="field">
      <div
        className="signature-pad"
        role="group"
        aria-label="Signature pad"
        aria-invalid={Boolean(error)}
        aria-describedby={error && errorId}
        tabIndex={-1}
      >
        <span className="signature-line">{signerName}</span>
        <canvas ref={canvasRef} />
      </div>
      {error && (
        <p id={errorId} className="field-error">
          {error}
        </p>
      )}
    </div>
  );
}

function readStrokes(pad: SignaturePad): SignaturePoint[][] {
  return pad
    .toData()
    .map(({ points }) => points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })));
}

function redrawPad(pad: SignaturePad, canvas: HTMLCanvasElement, strokes: SignaturePoint[][]) {
  canvas.width = canvas.offsetWidth * devicePixelRatio;
  canvas.height = canvas.offsetHeight * devicePixelRatio;
  canvas.getContext("2d")?.scale(devicePixelRatio, devicePixelRatio);
  const { penColor, dotSize, minWidth, maxWidth, velocityFilterWeight, compositeOperation } = pad;
  const style = { penColor, dotSize, minWidth, maxWidth, velocityFilterWeight, compositeOperation };
  pad.fromData(
    strokes.map((stroke) => ({
      ...style,
      points: stroke.map((point, index) => ({
        ...point,
        pressure: 0,
        time: (index + 1) * POINT_INTERVAL_MS,
      })),
    })),
  );
}
