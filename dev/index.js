import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PreviewPage } from './components/PreviewPage';
import { createPreview } from './createPreview';

createPreview().then((preview) => {
  const sampleName = new URLSearchParams(location.search).get('sample');
  if (sampleName !== null) preview.loadSample(sampleName || 'week');

  // The browser tests and the screenshot script drive the fakes through this.
  globalThis.preview = preview;
  registerRootComponent(() => <PreviewPage preview={preview} />);
});
