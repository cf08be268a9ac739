import { useEffect, useState } from 'react';

/** Shows a delivered alarm, in place of the system's notification banner. */
export function AlarmNotice({ notifier }) {
  const [text, setText] = useState(null);
  useEffect(() => notifier.onDelivery(setText), [notifier]);
  if (text === null) return null;

  function openNotification() {
    setText(null);
    notifier.tapNotification();
  }

  return (
    <button className="alarm" onClick={openNotification}>
      {text}
    </button>
  );
}
