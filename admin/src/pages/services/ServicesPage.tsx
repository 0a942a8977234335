/** Every service, active or not. The search is kept in the address, so Back returns to it. */

import type { ServiceRecord } from '@outage/contract';
import type { ReactElement } from 'react';
import { Link, useLocation, useNavigationType, useSearchParams } from 'react-router';
import { EntryLine } from '../../components/EntryLine';
import { Empty, Outcome } from '../../components/Notices';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { serviceMeta } from '../../format';
import { useServices } from '../../hooks/useCatalog';

function ServiceLink({ service }: { service: ServiceRecord }): ReactElement {
  return (
    <Link className="row tight" to={service.id}>
      <EntryLine name={service.name} meta={`${serviceMeta(service)} · ${service.slug}`}>
        {!service.active && <span className="micro tag caution">Inactive</span>}
        {service.pickedIn.length > 0 && <span className="micro tag">Guide pick</span>}
        {service.alertsEligible && <span className="micro tag">Alerts</span>}
      </EntryLine>
    </Link>
  );
}

export function ServicesPage(): ReactElement {
  const [query, setQuery] = useSearchParams();
  const { state } = useLocation();
  const savedName: string | undefined = useNavigationType() === 'PUSH' ? state?.saved : undefined;
  const search = { q: query.get('q') ?? '', show: query.get('show') ?? 'all' };
  const refine = (change: Partial<typeof search>): void =>
    setQuery({ ...search, ...change }, { replace: true });

  return (
    <Page
      area="Catalog"
      title="Services"
      action={
        <Link className="button primary" to="new">
          Add a service
        </Link>
      }
    >
      <Outcome message={savedName && `Saved ${savedName}. The app follows within seconds.`} />
      <div className="columns">
        <SearchBox label="Search services" value={search.q} onSearch={(q) => refine({ q })} />
        <label className="tight">
          Show
          <select value={search.show} onChange={(event) => refine({ show: event.target.value })}>
            <option value="all">Active and inactive</option>
            <option value="inactive">Inactive only</option>
          </select>
        </label>
      </div>
      <PagedList
        pages={useServices(search.q, search.show === 'inactive')}
        empty={<Empty title="No service found">Try another name or domain, or add it.</Empty>}
      >
        {(service) => <ServiceLink service={service} />}
      </PagedList>
    </Page>
  );
}
