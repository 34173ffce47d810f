// Every page's address.
import { createBrowserRouter, Navigate } from 'react-router';
import { Workspace } from './layout/Workspace';
import { CitiesPage } from './pages/cities/CitiesPage';
import { CityPage } from './pages/cities/CityPage';
import { NewCityPage } from './pages/cities/NewCityPage';
import { CompaniesPage } from './pages/companies/CompaniesPage';
import { CompanyPage } from './pages/companies/CompanyPage';
import { DriverPage } from './pages/drivers/DriverPage';
import { DriversPage } from './pages/drivers/DriversPage';
import { NowPage } from './pages/now/NowPage';
import { SignInPage } from './pages/sign-in/SignInPage';
import { TicketPage } from './pages/support/TicketPage';
import { TicketsPage } from './pages/support/TicketsPage';
import { AuditPage } from './pages/team/AuditPage';
import { TeamPage } from './pages/team/TeamPage';
import { TransfersPage } from './pages/transfers/TransfersPage';
import { TripPage } from './pages/trips/TripPage';
import { TripsPage } from './pages/trips/TripsPage';
import { useOperatorSession } from './store/session';

/** Signing in happens at the address that was asked for, so links survive it. */
function Gate() {
  const { token } = useOperatorSession();
  return token ? <Workspace /> : <SignInPage />;
}

export const consoleRouter = createBrowserRouter(
  [
    {
      Component: Gate,
      children: [
        { index: true, Component: NowPage },
        { path: 'trips', Component: TripsPage },
        { path: 'trips/:id', Component: TripPage },
        { path: 'drivers', Component: DriversPage },
        { path: 'drivers/:id', Component: DriverPage },
        { path: 'support', Component: TicketsPage },
        { path: 'support/:id', Component: TicketPage },
        { path: 'transfers', Component: TransfersPage },
        { path: 'companies', Component: CompaniesPage },
        { path: 'companies/:id', Component: CompanyPage },
        { path: 'cities', Component: CitiesPage },
        { path: 'cities/new', Component: NewCityPage },
        { path: 'cities/:id', Component: CityPage },
        { path: 'team', Component: TeamPage },
        { path: 'audit', Component: AuditPage },
        { path: '*', element: <Navigate to="/" replace /> },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL.slice(0, -1) }
);
