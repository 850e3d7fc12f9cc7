import {buildPage} from './buildPage';
import {metroUrl} from './settings';

/** Builds the preview once, outside any test's timeout. */
export default function buildPreview(): Promise<void> {
  return buildPage(metroUrl, 'preview');
}
