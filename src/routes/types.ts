import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ParamsOf } from './definePages';
import type { PAGES, TABS } from './pages';

type PageParams = { [Name in keyof typeof PAGES]: ParamsOf<Name, (typeof PAGES)[Name]> };

type TabParams = { Today: undefined } & {
  [Name in keyof typeof TABS]: ParamsOf<Name, (typeof TABS)[Name]['load']>;
};

/* eslint-disable @typescript-eslint/no-namespace --
   useNavigation() and linkTo() take their types from these declarations. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends PageParams {
      Home: NavigatorScreenParams<TabParams> | undefined;
    }
  }
  interface LinkablePages extends PageParams, TabParams {}
}
