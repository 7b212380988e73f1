import { html, type Html } from '../http/html.ts';

/** The person or company that runs this deployment. */
export interface Operator {
  name: string;
  email: string;
}

export function renderContactLink({ email }: Operator): Html {
  return html`<a href="mailto:${email}">${email}</a>`;
}
