version: '2'
run:
  allow-parallel-runners: true
  build-tags: [load]
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocritic, misspell, noctx, revive, testifylint, unconvert, unparam]
  settings:
    errcheck:
      exclude-functions: [zameel/internal/database.Close]
    depguard:
      rules:
        production-imports-no-stand-ins:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - { pkg: zameel/dev, desc: production code imports nothing from dev/ }
            - { pkg: zameel/test, desc: production code imports nothing from test/ }
        features-import-no-transport:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!**/internal/app/**', '!$test']
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: only httpapi imports Gin }
            - { pkg: zameel/internal/httpapi, desc: httpapi imports the features }
            - { pkg: zameel/internal/jobs, desc: features declare platform.Task values }
        features-use-adapters-through-platform:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!**/internal/app/**', '!$test']
          deny:
            - { pkg: zameel/internal/realtime, desc: use platform.EventPublisher }
            - { pkg: zameel/internal/mail, desc: use platform.MailSender }
            - { pkg: zameel/internal/googleauth, desc: use platform.GoogleVerifier }
            - { pkg: zameel/internal/ratelimit, desc: the contract declares the rate limits }
        infrastructure-imports-no-feature:
          files:
            - '**/internal/{apperror,config,database,googleauth,jobs,mail,pagetoken,platform,ratelimit,realtime,validation}/**'
            - '**/internal/{entrytext,isbn,textnorm}/**'
            - '!$test'
          list-mode: lax
          allow:
            - zameel/internal/apperror
            - zameel/internal/config
            - zameel/internal/pagetoken
            - zameel/internal/platform
            - zameel/internal/textnorm
          deny:
            - { pkg: zameel/internal, desc: the features import these packages }
        only-openaichat-imports-the-sdk:
          files: ['!**/internal/assistant/openaichat/**']
          deny:
            - { pkg: github.com/openai/openai-go, desc: use openaichat.Client }
        only-jobs-imports-asynq:
          files: ['!**/internal/jobs/**']
          deny:
            - { pkg: github.com/hibiken/asynq, desc: features declare platform.Task values }
        model-imports-no-feature:
          files: ['**/internal/model/**']
          list-mode: lax
          allow: [zameel/internal/apperror]
          deny:
            - { pkg: zameel/internal, desc: the features import model }
  exclusions:
    presets: [std-error-handling]
    rules:
      # The summary of each operation in openapi.yaml documents its handler.
      - { path: internal/httpapi/, linters: [revive], text: 'exported method' }
      # These processes and requests outlive a test's context, which ends before its cleanup runs.
      - { path: test/load/, linters: [noctx] }
formatters:
  enable: [gofmt]
