export interface ChangeSender<Value> {
  /** Sends `value` unless the system already has it. After a failure, the next call always sends. */
  sendIfChanged(value: Value): Promise<void>;
  /** Makes the next call send, because the system has lost its value. */
  invalidate(): void;
}

/** `Value` must be JSON. Calls must not overlap. */
export function createChangeSender<Value>(
  sendValue: (value: Value) => Promise<void>,
): ChangeSender<Value> {
  let sentJson: string | null = null;
  return {
    async sendIfChanged(value) {
      const json = JSON.stringify(value);
      if (json === sentJson) return;
      sentJson = null;
      await sendValue(value);
      sentJson = json;
    },
    invalidate() {
      sentJson = null;
    },
  };
}
