import { App } from '../../src/App';
import { AlarmNotice } from './AlarmNotice';
import { DeviceControls } from './DeviceControls';
import { VoiceControls } from './VoiceControls';
import { WatchControls } from './WatchControls';

/** The app at phone size. In a wide window, the controls for its fakes stand beside it. */
export function PreviewPage({ preview }) {
  return (
    <div className="page">
      <link rel="stylesheet" href="/preview.css" precedence="default" />
      <main className="phone">
        <App runtime={preview.runtime} />
        <AlarmNotice notifier={preview.notifier} />
      </main>
      <aside className="controls">
        <DeviceControls preview={preview} />
        <WatchControls preview={preview} />
        <VoiceControls preview={preview} />
      </aside>
    </div>
  );
}
