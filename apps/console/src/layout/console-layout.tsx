import type { ReactElement, ReactNode } from 'react';
import { AppBar, Layout, Menu, ToggleThemeButton } from 'react-admin';

// Without the stock refresh button, which would wipe a half-edited form.
const TopBar = (): ReactElement => <AppBar alwaysOn toolbar={<ToggleThemeButton />} />;

const SideMenu = (): ReactElement => (
  <Menu>
    <Menu.ResourceItems />
  </Menu>
);

export function ConsoleLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Layout appBar={TopBar} menu={SideMenu} appBarAlwaysOn>
      {children}
    </Layout>
  );
}
