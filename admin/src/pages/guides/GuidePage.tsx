/** The guide picks of the country in the address. */

import { COUNTRY_CODES, GUIDE_SIZE, isCountryCode } from '@outage/contract/rules';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';
import { Empty } from '../../components/Notices';
import { Page } from '../../components/Page';
import { countryName } from '../../format';
import { GuideEditor } from './GuideEditor';

const COUNTRIES = COUNTRY_CODES.toSorted((a, b) => countryName(a).localeCompare(countryName(b)));

export function GuidePage(): ReactElement {
  const navigate = useNavigate();
  const { country = '' } = useParams();
  return (
    <Page
      area="Catalog"
      title="Guide picks"
      intro={`A country's guide suggests up to ${GUIDE_SIZE} services, each from another category.`}
    >
      <label className="tight">
        Country
        <select value={country} onChange={(event) => navigate(`/guides/${event.target.value}`)}>
          <option value="">Choose a country</option>
          {COUNTRIES.map((code) => (
            <option key={code} value={code}>
              {countryName(code)}
            </option>
          ))}
        </select>
      </label>
      {isCountryCode(country) ? (
        <GuideEditor key={country} country={country} />
      ) : (
        <Empty title="No country chosen">Choose one to see and change its picks.</Empty>
      )}
    </Page>
  );
}
