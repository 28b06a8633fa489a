import { execFileSync } from 'node:child_process';
import createTemplateDatabase from '../../support/database';
import { exportPreview } from '../../support/preview';

/** E2E_BUILD limits what is rebuilt: `preview`, `office` or `none`. The default is both. */
export default function setUpBrowserTests() {
  const targets = process.env.E2E_BUILD ?? 'preview,office';
  if (targets.includes('preview')) exportPreview();
  if (targets.includes('office')) {
    execFileSync('npm', ['run', 'build', '--workspace', 'office'], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  return createTemplateDatabase();
}
