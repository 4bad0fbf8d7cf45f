import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { AppBar, Layout, Menu, ToggleThemeButton } from 'react-admin';
import { useLocation } from 'react-router';

// Without the stock refresh button, which would wipe a half-edited form.
const TopBar = (): ReactElement => <AppBar alwaysOn toolbar={<ToggleThemeButton />} />;

const SideMenu = (): ReactElement => (
  <Menu>
    <Menu.DashboardItem primaryText="Coverage" />
    <Menu.ResourceItems />
  </Menu>
);

export function ConsoleLayout({ children }: { children: ReactNode }): ReactElement {
  const { pathname } = useLocation();
  useLayoutEffect(() => void scrollTo(0, 0), [pathname]);
  return (
    <Layout appBar={TopBar} menu={SideMenu} appBarAlwaysOn>
      {children}
    </Layout>
  );
}
