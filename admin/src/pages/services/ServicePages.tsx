/** The pages around the service form: one to add, one to edit. */

import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useService } from '../../hooks/useCatalog';
import { ServiceForm } from './ServiceForm';

export function AddServicePage(): ReactElement {
  return (
    <Page area="Catalog" title="Add a service">
      <ServiceForm />
    </Page>
  );
}

export function EditServicePage(): ReactElement {
  const { id = '' } = useParams();
  const read = useService(id);
  return (
    <Page area="Catalog" title={read.data?.name ?? 'Service'}>
      <Loaded read={read}>{(service) => <ServiceForm key={id} service={service} />}</Loaded>
    </Page>
  );
}
