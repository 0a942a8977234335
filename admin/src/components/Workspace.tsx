/** The sidebar around every page of a signed-in curator. */

import type { ReactElement } from 'react';
import { Form, NavLink, Outlet } from 'react-router';
import { useCredentials } from '../stores/credentials';

const PAGES = {
  '/services': 'Services',
  '/guides': 'Guide picks',
  '/hidden-comments': 'Hidden comments',
  '/hidden-notes': 'Hidden notes',
  '/false-reports': 'False reports',
};

export function Workspace(): ReactElement {
  const email = useCredentials((credentials) => credentials.email);
  return (
    <div className="workspace">
      <header className="sidebar">
        <div>
          <p className="brand">Outage Checker</p>
          <p className="micro">Back office</p>
        </div>
        <nav>
          {Object.entries(PAGES).map(([path, name]) => (
            <NavLink key={path} to={path}>
              {name}
            </NavLink>
          ))}
        </nav>
        {/* A navigation, so that a page with unsaved changes can ask first. */}
        <Form className="account" method="post" action="/sign-out">
          <p className="hint">{email}</p>
          <button>Sign out</button>
        </Form>
      </header>
      <main>
        <Outlet />
      </main>
    </div>
  );
}
