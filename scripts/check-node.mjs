// Plain JavaScript, so that a Node too old for TypeScript can still say what is wrong.
if (parseInt(process.versions.node, 10) < 24) {
  console.error(
    `Askling needs Node 24, and this is ${process.version}. Install it from nodejs.org.`
  );
  process.exit(1);
}
