import { useEffect, useState } from "preact/hooks";

import { Icon } from "../../shared/icon";
import { clockIcon } from "../../shared/icons";

type HoldCountdownProps = { expiresInSeconds: number; onExpire: () => void };

/** Counts down from the server's remaining time, so a wrong device clock has no effect. */
export function HoldCountdown({ expiresInSeconds, onExpire }: HoldCountdownProps) {
  const [remainingSeconds, setRemainingSeconds] = useState(expiresInSeconds);

  useEffect(() => {
    const deadline = Date.now() + expiresInSeconds * 1000;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds > 0) return;
      clearInterval(timer);
      onExpire();
    }, 1000);
    return () => clearInterval(timer);
  }, [expiresInSeconds, onExpire]);

  return (
    <p className="notice tone-info">
      <Icon path={clockIcon} />
      <span>
        We’re holding your time for{" "}
        <strong className="countdown" role="timer">
          {Math.floor(remainingSeconds / 60)}:{String(remainingSeconds % 60).padStart(2, "0")}
        </strong>
      </span>
    </p>
  );
}
