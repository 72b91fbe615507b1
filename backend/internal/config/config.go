// Package config reads and validates the environment variables.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Database is the configuration of the commands that need only PostgreSQL.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// Config is the configuration of the server.
type Config struct {
	Database
	RedisURL            string     `env:"REDIS_URL,notEmpty"`
	RedisPrefix         string     `env:"REDIS_PREFIX" envDefault:"zameel"`
	HTTPAddr            string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr         string     `env:"METRICS_ADDR"`
	JWTSecret           string     `env:"JWT_SECRET,notEmpty"`
	SMTPURL             string     `env:"SMTP_URL,notEmpty"`
	MailFrom            string     `env:"MAIL_FROM,notEmpty"`
	UploadDir           string     `env:"UPLOAD_DIR,notEmpty"`
	OperatorContact     string     `env:"OPERATOR_CONTACT,expand" envDefault:"${MAIL_FROM}"`
	OpenAIAPIKey        string     `env:"OPENAI_API_KEY"`
	OpenAIModel         string     `env:"OPENAI_MODEL" envDefault:"gpt-4.1-mini"`
	OpenAIBaseURL       string     `env:"OPENAI_BASE_URL" envDefault:"https://api.openai.com/v1"`
	GoogleClientIDs     []string   `env:"GOOGLE_CLIENT_IDS"`
	TrustedProxies      []string   `env:"TRUSTED_PROXIES"`
	RateLimitMultiplier float64    `env:"RATE_LIMIT_MULTIPLIER" envDefault:"1"`
	LogLevel            slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase parses the PostgreSQL variables from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// Load parses and validates every variable from environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	switch {
	case err != nil:
		return Config{}, err
	case len(config.JWTSecret) < minSecretBytes:
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minSecretBytes)
	case config.RateLimitMultiplier <= 0:
		return Config{}, fmt.Errorf("RATE_LIMIT_MULTIPLIER is %v, expected a positive number", config.RateLimitMultiplier)
	case config.DatabasePoolSize <= 0:
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE is %d, expected a positive number", config.DatabasePoolSize)
	}
	config.GoogleClientIDs = trimList(config.GoogleClientIDs)
	config.TrustedProxies = trimList(config.TrustedProxies)
	return config, nil
}

// DeriveKey returns a 32-byte key for one purpose, so that JWT_SECRET is the only secret to manage.
func (config Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(config.JWTSecret))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

func trimList(values []string) []string {
	for index, value := range values {
		values[index] = strings.TrimSpace(value)
	}
	return slices.DeleteFunc(values, func(value string) bool { return value == "" })
}
