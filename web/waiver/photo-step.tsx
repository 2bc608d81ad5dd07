import { useId, useState } from "preact/hooks";

import { describeIdPrivacy, FIELD_MESSAGES, ID_PHOTO_HINT } from "../../lib/waivers/messages";
import type { StepProps } from "../../lib/waivers/signing-flow";
import { Card } from "../shared/card";
import { Icon } from "../shared/icon";
import { cameraIcon, lockIcon } from "../shared/icons";

import { resizePhoto } from "./resize-photo";

export function PhotoStep({ flow, state }: StepProps) {
  const { photo } = state.values;
  const errorId = useId();
  const [status, setStatus] = useState<"idle" | "resizing" | "unreadable">("idle");
  const error = status === "unreadable" ? FIELD_MESSAGES.invalid_image : state.errors.file;

  async function handleFileChange(input: HTMLInputElement) {
    const file = input.files?.[0];
    if (!file) return;
    setStatus("resizing");
    try {
      flow.setValues({ photo: await resizePhoto(file) });
      setStatus("idle");
    } catch {
      setStatus("unreadable");
    }
    // Otherwise choosing the same file again fires no event.
    input.value = "";
  }

  return (
    <>
      <Card title="Photo of your ID">
        <p className="muted">{ID_PHOTO_HINT}</p>
        <label className={photo ? "choice id-photo has-photo" : "choice id-photo"}>
          {photo && <img src={photo.uri} alt="Your ID" />}
          <span className="id-photo-action">
            {status === "resizing" ? <span className="spinner" /> : <Icon path={cameraIcon} />}
            {photo ? "Retake photo" : "Take or choose a photo"}
          </span>
          {/* Without `capture`, a phone offers its library too, in case the camera is denied. */}
          <input
            type="file"
            accept="image/*"
            aria-invalid={Boolean(error)}
            aria-describedby={error && errorId}
            onChange={(event) => handleFileChange(event.currentTarget)}
          />
        </label>
        {error && (
          <p id={errorId} className="field-error" role="alert">
            {error}
          </p>
        )}
      </Card>
      <p className="caption privacy-note">
        <Icon path={lockIcon} />
        {describeIdPrivacy(state.form)}
      </p>
    </>
  );
}
