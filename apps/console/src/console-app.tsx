import { QueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Admin, Resource } from 'react-admin';

import { authProvider } from './api/auth-provider';
import { dataProvider } from './api/data-provider';
import { CoveragePage } from './coverage/coverage-page';
import { THEMES } from './design/themes';
import { ConsoleLayout } from './layout/console-layout';
import { SignInPage } from './layout/sign-in-page';
import { RESOURCES } from './resources';

// A failure is shown at once, with a button to try again, instead of being retried or held until the network is back.
const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function ConsoleApp(): ReactElement {
  return (
    <Admin
      title="Pet Care console"
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      layout={ConsoleLayout}
      dashboard={CoveragePage}
      loginPage={SignInPage}
      lightTheme={THEMES.light}
      darkTheme={THEMES.dark}
      requireAuth
      disableTelemetry
    >
      {RESOURCES.map((resource) => (
        <Resource key={resource.name} {...resource} />
      ))}
    </Admin>
  );
}
