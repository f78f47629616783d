@media screen {
  .key-sheet {
    display: none;
  }
}

@media print {
  :root,
  :root body {
    height: auto;
    background: white;
  }

  body:has(> .key-sheet) > :not(.key-sheet) {
    display: none !important;
  }

  .key-sheet {
    max-width: 160mm;
    margin: 0 auto;
    padding-top: 12mm;
    color: black;
    font: 11pt/1.5 'Inter Variable', sans-serif;
    overflow-wrap: anywhere;
  }

  .key-sheet h1 {
    margin: 0;
    font-size: 22pt;
  }

  .key-sheet h2 {
    margin: 7mm 0 0;
    font-size: 12pt;
  }

  .key-sheet p {
    margin: 1mm 0 0;
  }

  .key-sheet figure {
    margin: 10mm 0;
    text-align: center;
  }

  .key-sheet figcaption {
    margin-top: 8mm;
    font: 13pt ui-monospace, Menlo, Consolas, monospace;
  }
}
