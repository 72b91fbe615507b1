// Package openaichat calls OpenAI's Chat Completions API. No other package imports the SDK.
package openaichat

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"

	"zameel/api"
	"zameel/internal/config"
	"zameel/internal/model"
)

const (
	// Timeout is the deadline of one call.
	Timeout = 30 * time.Second
	// maxReplyTokens includes the hidden tokens of a reasoning model.
	maxReplyTokens = 2000
)

var errEmptyReply = errors.New("the completion has no content and no refusal")

// Client requests completions from one model.
type Client struct {
	completions openai.ChatCompletionService
	modelName   string
}

// New returns a Client for OPENAI_BASE_URL, OPENAI_API_KEY and OPENAI_MODEL.
func New(settings config.Config) *Client {
	return &Client{
		modelName: settings.OpenAIModel,
		// openai.NewClient links every API of the SDK, which adds 23 MB to the binary.
		completions: openai.NewChatCompletionService(
			option.WithBaseURL(settings.OpenAIBaseURL),
			option.WithAPIKey(settings.OpenAIAPIKey),
			option.WithRequestTimeout(Timeout),
			option.WithMaxRetries(0),
		),
	}
}

// CreateReply returns the model's answer to the last of turns, or its refusal. The result is never
// empty. Errors hold no text of the conversation, so they can be logged.
func (client *Client) CreateReply(ctx context.Context, instruction string, turns []model.AssistantTurn) (string, error) {
	messages := []openai.ChatCompletionMessageParamUnion{openai.SystemMessage(instruction)}
	for _, turn := range turns {
		if turn.Role == api.AssistantRoleUser {
			messages = append(messages, openai.UserMessage(turn.Text))
		} else {
			messages = append(messages, openai.AssistantMessage(turn.Text))
		}
	}
	completion, err := client.completions.New(ctx, openai.ChatCompletionNewParams{
		Model:               client.modelName,
		Messages:            messages,
		MaxCompletionTokens: openai.Int(maxReplyTokens),
		Store:               openai.Bool(false),
	})
	if apiError, ok := errors.AsType[*openai.Error](err); ok {
		return "", fmt.Errorf("status %d with code %q", apiError.StatusCode, apiError.Code)
	}
	if err != nil {
		return "", err
	}
	if len(completion.Choices) == 0 {
		return "", errEmptyReply
	}
	message := completion.Choices[0].Message
	reply := cmp.Or(sanitizeText(message.Content), sanitizeText(message.Refusal))
	if reply == "" {
		return "", errEmptyReply
	}
	return reply, nil
}

// sanitizeText trims text and removes NUL, which PostgreSQL rejects.
func sanitizeText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
}
