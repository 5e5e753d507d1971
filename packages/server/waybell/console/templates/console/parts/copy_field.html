<div class="copy-field" x-data="{ isCopied: false }">
  <input readonly value="{{ value }}" aria-label="{{ label }}" x-ref="input" x-on:focus="$el.select()">
  <button type="button" class="console-button" x-on:click="navigator.clipboard.writeText($refs.input.value).then(() => isCopied = true)" x-text="isCopied ? 'Copied' : 'Copy'">Copy</button>
</div>
