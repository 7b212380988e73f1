import type { RouteDeclaration } from './routeDeclaration.ts';

export interface Route extends RouteDeclaration {
  isPublic: boolean;
}

export function defineRoute(declaration: RouteDeclaration): Route {
  return { ...declaration, isPublic: false };
}

export function definePublicRoute(declaration: RouteDeclaration): Route {
  return { ...declaration, isPublic: true };
}
