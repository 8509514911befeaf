import type { ReactElement } from 'react';

import { Screen } from '@/src/components/controls';
import { Editor } from '@/src/components/editor/Editor';
import { GridProvider } from '@/src/components/editor/state/grid-context';
import { TransportProvider } from '@/src/components/transport';

export default function EditorRoute(): ReactElement {
  return (
    <TransportProvider>
      <GridProvider>
        <Screen>
          <Editor />
        </Screen>
      </GridProvider>
    </TransportProvider>
  );
}
