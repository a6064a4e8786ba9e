import { useStore } from 'zustand';

import { useStores } from '@/core/hooks';
import { isSameCompany, type Company } from '@/core/strikes/companies';

import { SwitchRow } from './SwitchRow';

interface Props {
  company: Company;
  title: string;
  subtitle: string;
}

export function FollowRow({ company, title, subtitle }: Props) {
  const { followed } = useStores();
  const isFollowed = useStore(followed, ({ companies }) =>
    companies.some((other) => isSameCompany(other, company)),
  );

  function setFollowed(shouldFollow: boolean): void {
    const others = followed.getState().companies.filter((other) => !isSameCompany(other, company));
    followed.setState({ companies: shouldFollow ? [...others, company] : others });
  }

  return <SwitchRow title={title} subtitle={subtitle} isOn={isFollowed} onChange={setFollowed} />;
}
