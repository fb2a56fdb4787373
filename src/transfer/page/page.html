<!doctype html>
<html lang="en" data-session="{{session}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Frame Review transfer</title>
    <style>
      :root {
        color-scheme: dark;
        font:
          14px/20px Inter,
          system-ui,
          sans-serif;
        color: #ededed;
        background: #161616;
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      [hidden] {
        display: none !important;
      }
      main {
        max-width: 680px;
        margin: 0 auto;
        padding: 40px 16px;
      }
      main,
      form,
      section {
        display: grid;
        grid-template-columns: minmax(0, 1fr);
        gap: 16px;
      }
      h1 {
        font-size: 26px;
        line-height: 34px;
        font-weight: 600;
      }
      h2 {
        font-size: 16px;
        font-weight: 600;
        margin-top: 12px;
      }
      small,
      .quiet {
        color: #a0a0a0;
      }
      #problem,
      .failed small {
        color: #ff7b7f;
      }
      form {
        max-width: 240px;
      }
      label {
        display: grid;
        gap: 6px;
      }
      button,
      #pin {
        min-height: 44px;
        padding: 0 14px;
        border: 0;
        border-radius: 10px;
        font: inherit;
        color: inherit;
      }
      button {
        background: #333;
        font-weight: 500;
        cursor: pointer;
      }
      button:hover {
        background: #4a4a4a;
      }
      form button,
      form button:hover {
        background: #ededed;
        color: #161616;
      }
      #pin {
        width: 100%;
        padding: 12px 14px;
        background: #242424;
        font:
          32px 'JetBrains Mono',
          ui-monospace,
          monospace;
        letter-spacing: 12px;
      }
      :focus-visible {
        outline: 2px solid #ededed;
        outline-offset: 2px;
      }
      #target {
        display: grid;
        gap: 16px;
        justify-items: center;
        padding: 44px 16px;
        border: 2px dashed #4a4a4a;
        border-radius: 16px;
        text-align: center;
      }
      #target button {
        margin: 2px;
      }
      #target.hovering {
        border-color: #ededed;
        background: #242424;
      }
      ul {
        display: grid;
        gap: 8px;
        padding: 0;
      }
      li {
        display: flex;
        align-items: center;
        gap: 12px;
        min-height: 60px;
        padding: 8px 8px 8px 16px;
        border-radius: 12px;
        background: #1e1e1e;
      }
      li div {
        flex: 1;
        display: grid;
        gap: 2px;
        overflow-wrap: anywhere;
      }
      progress {
        width: 100%;
        height: 8px;
        accent-color: #ededed;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Frame Review</h1>
      <p id="problem" role="alert" hidden></p>
      <form>
        <label
          >PIN
          <input id="pin" inputmode="numeric" pattern="[0-9]{4}" maxlength="4" autocomplete="off" required autofocus
        /></label>
        <small>The four digits on the Transfer tab.</small>
        <button>Connect</button>
      </form>
      <section hidden>
        <div id="target">
          <p>Drop clips, PDFs, a folder of frames, notes files or project archives</p>
          <p><button id="choose-files">Choose files</button> <button id="choose-folder">Choose a folder</button></p>
          <input id="files" type="file" multiple hidden />
          <input id="folder" type="file" webkitdirectory hidden />
        </div>
        <ul id="uploads" aria-label="Sent to Frame Review"></ul>
        <h2>From Frame Review</h2>
        <p id="no-offers" class="quiet">Nothing is on offer. Choose “Offer files” on the Transfer tab.</p>
        <ul id="offers" aria-label="On offer"></ul>
      </section>
    </main>
    <template
      ><li>
        <div><span></span><small></small><progress hidden></progress></div>
        <button></button></li
    ></template>
    <script></script>
  </body>
</html>
