// npm runs this when it packs the project, installs it from git, or installs its dependencies.
// The command in bin/ serves dist/, so a package has to carry it. A phone build on EAS does not.
if (!process.env.EAS_BUILD) await import('./build-web.mjs');
