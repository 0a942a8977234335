/** Every field of a service. Saving leads back to the list, with that service found. */

import type { ServiceRecord } from '@outage/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { UnsavedGuard } from '../../components/UnsavedGuard';
import { CATEGORY_NAMES, countryList } from '../../format';
import { useSaveService } from '../../hooks/useCatalog';
import { BLANK_DRAFT, draftOf, fieldsOf, type ServiceDraft } from './serviceDraft';

const TIERS = {
  1: '1 · Household name',
  2: '2 · Well known',
  3: '3 · Niche',
  4: '4 · Long tail, a known brand',
  5: '5 · Long tail',
};

function optionsOf(names: Record<string, string>): ReactElement[] {
  return Object.entries(names).map(([value, name]) => (
    <option key={value} value={value}>
      {name}
    </option>
  ));
}

function activeHint(pickedIn: string[] = []): string {
  const hint = 'An inactive service is hidden from the app, and keeps its reports.';
  if (pickedIn.length === 0) return hint;
  return `${hint} Deactivating also takes it out of the guide of ${countryList(pickedIn)}.`;
}

export function ServiceForm({ service }: { service?: ServiceRecord }): ReactElement {
  const navigate = useNavigate();
  const save = useSaveService(service?.id);
  const form = useForm({
    values: service ? draftOf(service) : BLANK_DRAFT,
    // A fresher read fills only the fields that the curator has not touched.
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isSubmitting } = form.formState;

  async function submit(draft: ServiceDraft): Promise<void> {
    const { slug, name } = await save.mutateAsync(fieldsOf(draft));
    await navigate(`/services?q=${slug}`, { state: { saved: name } });
  }

  return (
    <>
      <Form form={form} onSubmit={submit} submitLabel="Save service">
        <div className="columns">
          <Field name="name" label="Name" autoComplete="off" />
          <Field
            name="slug"
            label="Slug"
            autoComplete="off"
            autoCapitalize="none"
            readOnly={service !== undefined}
            hint="Its address in links, such as acme-mail. It never changes."
          />
        </div>
        <div className="columns">
          <Field name="category" label="Category" as="select">
            {optionsOf({ '': 'Choose a category', ...CATEGORY_NAMES })}
          </Field>
          <Field
            name="tier"
            label="Tier"
            as="select"
            hint="Better known services are listed first."
          >
            {optionsOf(TIERS)}
          </Field>
        </div>
        <div className="columns">
          <Field
            name="countryCodes"
            label="Countries"
            hint="Codes such as DE, AT. Leave it empty for worldwide."
          />
          <Field
            name="statusPageUrl"
            label="Status page"
            type="url"
            hint="Its own, if it has one."
          />
        </div>
        <div className="columns">
          <Field
            name="domains"
            label="Domains"
            as="textarea"
            rows={3}
            hint="One on each line, the main one first."
          />
          <Field
            name="aliases"
            label="Other names"
            as="textarea"
            rows={3}
            hint="Nicknames and local names for search, one on each line."
          />
        </div>
        <div className="columns">
          <Field
            name="alertsEligible"
            label="Allow alerts"
            type="checkbox"
            hint="Users who saved it can then switch on outage alerts."
          />
          <Field
            name="active"
            label="Active"
            type="checkbox"
            hint={activeHint(service?.pickedIn)}
          />
        </div>
      </Form>
      {Object.keys(dirtyFields).length > 0 && !isSubmitting && !save.isSuccess && <UnsavedGuard />}
    </>
  );
}
