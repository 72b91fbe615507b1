package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres://127.0.0.1/zameel",
	"REDIS_URL":    "redis://127.0.0.1",
	"JWT_SECRET":   strings.Repeat("s", 32),
	"SMTP_URL":     "smtp://127.0.0.1",
	"MAIL_FROM":    "hello@example.org",
	"UPLOAD_DIR":   "uploads",
}

func loadWith(name, value string) (config.Config, error) {
	environment := maps.Clone(requiredVariables)
	environment[name] = value
	return config.Load(environment)
}

func TestOptionalVariablesHaveDefaults(t *testing.T) {
	settings, err := config.Load(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.HTTPAddr)
	assert.Equal(t, "hello@example.org", settings.OperatorContact)
	assert.InDelta(t, 1, settings.RateLimitMultiplier, 0)
	assert.Empty(t, settings.OpenAIAPIKey)
	assert.Empty(t, settings.TrustedProxies)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range requiredVariables {
		_, err := loadWith(name, "")

		assert.ErrorContains(t, err, name)
	}
}

func TestOutOfRangeValueIsNamed(t *testing.T) {
	for name, value := range map[string]string{"RATE_LIMIT_MULTIPLIER": "0", "DATABASE_POOL_SIZE": "-1"} {
		_, err := loadWith(name, value)

		assert.ErrorContains(t, err, name)
	}
}

func TestShortSecretIsRejectedAndNotPrinted(t *testing.T) {
	secret := strings.Repeat("s", 31)

	_, err := loadWith("JWT_SECRET", secret)

	require.ErrorContains(t, err, "JWT_SECRET has 31 bytes")
	assert.NotContains(t, err.Error(), secret)
}

func TestListIgnoresSpacesAndEmptyEntries(t *testing.T) {
	settings, err := loadWith("GOOGLE_CLIENT_IDS", " web, ,ios,")

	require.NoError(t, err)
	assert.Equal(t, []string{"web", "ios"}, settings.GoogleClientIDs)
}

func TestDerivedKeyDependsOnPurposeAndSecret(t *testing.T) {
	first, second := config.Config{JWTSecret: "first"}, config.Config{JWTSecret: "second"}

	assert.NotEqual(t, first.DeriveKey("session"), first.DeriveKey("page-token"))
	assert.NotEqual(t, first.DeriveKey("session"), second.DeriveKey("session"))
}
