import '../web/shareAssetRegistry';

import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {App} from '../../src/app';
import {ComponentProviders} from '../web/ComponentProviders';
import {renderPage} from '../web/renderPage';
import {devServer} from './devServer';
import {WidePreview} from './panel/WidePreview';
import {createPreviewServices} from './previewServices';
import {updateSettings} from './settings';

const MIN_WIDTH_WITH_PANEL = 820;

const services = createPreviewServices(devServer);
const panelQueryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', refetchInterval: 1000, retry: false},
  },
});

function PreviewPage(): ReactElement {
  const {width} = useWindowDimensions();
  if (width < MIN_WIDTH_WITH_PANEL) {
    return <App services={services} />;
  }
  return (
    <QueryClientProvider client={panelQueryClient}>
      <ComponentProviders services={services}>
        <WidePreview />
      </ComponentProviders>
    </QueryClientProvider>
  );
}

window.preview = {services, updateSettings};
renderPage(<PreviewPage />);
