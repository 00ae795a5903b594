pre-commit:
  parallel: true
  jobs:
    - name: format
      glob: "*.{js,mjs,ts,mts,tsx,json,md,html,yml}"
      run: npx oxfmt --check --no-error-on-unmatched-pattern {staged_files}
    - name: lint
      glob: "*.{js,mjs,ts,mts,tsx}"
      run: npx oxlint --deny-warnings {staged_files}
