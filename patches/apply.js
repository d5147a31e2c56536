const { execSync } = require('node:child_process');
const fs = require('node:fs');

// patch-package writes in place, which would reach every copy of a file that a cache has hard-linked.
function makeOwnCopy(path) {
  fs.copyFileSync(path, `${path}.copy`);
  fs.renameSync(`${path}.copy`, path);
}

// An install of the server alone has neither the app's libraries nor patch-package.
if (fs.existsSync('node_modules/patch-package')) {
  for (const name of fs.readdirSync('patches').filter(file => file.endsWith('.patch'))) {
    fs.readFileSync(`patches/${name}`, 'utf8')
      .match(/(?<=^\+\+\+ b\/).+/gm)
      .forEach(makeOwnCopy);
  }
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
}
