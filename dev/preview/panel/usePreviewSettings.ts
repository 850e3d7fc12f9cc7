import {useEffect, useState} from 'react';

import {
  loadSettings,
  subscribeToSettings,
  type PreviewSettings,
} from '../settings';

export function usePreviewSettings(): PreviewSettings {
  const [settings, setSettings] = useState(loadSettings);
  useEffect(() => subscribeToSettings(() => setSettings(loadSettings())), []);
  return settings;
}
