import { type ReactElement, useEffect, useState } from 'react';

import type { FakeShareService, SharedContent } from '@dev/fakes/fakeShareService';
import { downloadFile } from '@dev/preview/services/browserFiles';

import { SystemSheet } from './SystemSheet';

export function ShareSheet({
  shareService,
}: {
  shareService: FakeShareService;
}): ReactElement | null {
  const [content, setContent] = useState<SharedContent | null>(null);

  useEffect(() => shareService.onShare(setContent), [shareService]);

  if (content === null) {
    return null;
  }
  return (
    <SystemSheet
      title="Share sheet"
      caption="A phone offers Messages, Mail and other apps here."
      onClose={() => setContent(null)}
    >
      {'text' in content ? (
        <blockquote className="shared-text">{content.text}</blockquote>
      ) : (
        <button className="button" onClick={() => downloadFile(content.file)}>
          Download {content.file.name}
        </button>
      )}
    </SystemSheet>
  );
}
