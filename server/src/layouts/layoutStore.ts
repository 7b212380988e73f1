import { eq, sql } from 'drizzle-orm';
import { moduleLayouts } from '../database/appSchema/layouts.ts';
import type { StoreDependencies } from '../dependencies.ts';
import type { ModuleLayout } from './layoutSchema.ts';

export interface LayoutStore {
  /** Both lists are empty until the user stores a layout. */
  getLayout(userId: string): ModuleLayout;
  setLayout(userId: string, layout: ModuleLayout): void;
}

export function createLayoutStore({ appDatabase }: StoreDependencies): LayoutStore {
  const selectLayout = appDatabase
    .select({ order: moduleLayouts.order, hidden: moduleLayouts.hidden })
    .from(moduleLayouts)
    .where(eq(moduleLayouts.userId, sql.placeholder('userId')))
    .prepare();

  return {
    getLayout(userId) {
      return selectLayout.get({ userId }) ?? { order: [], hidden: [] };
    },

    setLayout(userId, layout) {
      appDatabase
        .insert(moduleLayouts)
        .values({ userId, ...layout })
        .onConflictDoUpdate({ target: moduleLayouts.userId, set: layout })
        .run();
    },
  };
}
