import { PillTabs, type PillOption } from '@/components/ui/PillTabs';
import { libraryStrings } from '@/constants/strings/library';
import { BUILT_IN_SCOPES, getFolderScope, type ArticleScope } from '@/lib/library/articleScopes';

import { useSortedFolders } from './folders/useSortedFolders';
import type { LibraryView } from './useLibraryView';

export function ScopePills({ view }: { view: LibraryView }) {
  const folders = useSortedFolders();
  const options: PillOption<ArticleScope>[] = [
    ...BUILT_IN_SCOPES.map((scope) => ({ value: scope, label: libraryStrings.scopes[scope] })),
    ...folders.map(({ id, name }) => ({
      value: getFolderScope(id),
      label: name,
      icon: 'folder-outline' as const,
    })),
  ];

  return (
    <PillTabs<ArticleScope>
      options={options.map((option) => ({
        ...option,
        count: view.articlesByScope.get(option.value)?.length,
      }))}
      value={view.scope}
      onChange={view.setScope}
    />
  );
}
