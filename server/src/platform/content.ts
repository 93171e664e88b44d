import type { Snapshot, TargetType } from '@hanin/contract/targets';
import type { Viewer } from './access';
import type { Context } from './context';
import { found } from './refusal';

/** How a module's items take part in moderation. */
export interface ContentKind {
  type: TargetType;
  /**
   * The item as it stands, or null if the reporter could never see it.
   * A block or a removal since then does not take the right to report away.
   */
  snapshot(ctx: Context, reporter: Viewer, id: string): Promise<Snapshot | null>;
  /** For an item that a direct chat can be about: its title and app path, if the viewer may see it. */
  card?(ctx: Context, viewer: Viewer, id: string): Promise<{ title: string; link: string } | null>;
  /** Runs in the transaction of the decision. The item may be gone by then. */
  setHidden(ctx: Context, id: string, hidden: boolean): Promise<void>;
}

export function kindOf(ctx: Context, type: TargetType): ContentKind {
  return found(ctx.modules.flatMap((module) => module.content ?? []).find((kind) => kind.type === type));
}
