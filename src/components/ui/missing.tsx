import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';
import { Page } from './page';

/** For a link to a screen or record that does not exist. */
export function Missing(): ReactElement {
  return (
    <Page title="Not found">
      <EmptyState
        icon="help-circle-outline"
        title="There is nothing here"
        text="It may have been deleted."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
