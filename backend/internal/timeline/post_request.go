package timeline

import (
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

const (
	minPollDuration = time.Hour
	maxPollDuration = 14 * 24 * time.Hour
	// closeTimeTolerance covers the latency of a request whose pollClosesAt is exactly at a limit.
	closeTimeTolerance = 30 * time.Second
)

// parsePostRequest applies the rules that the contract cannot express, and returns a post without its IDs.
func parsePostRequest(request api.PostRequest, now time.Time) (model.Post, error) {
	post := model.Post{Type: request.Type, Text: request.Text, Status: api.PostStatusVisible, CreatedAt: now}
	if request.ImageUrls != nil {
		post.ImageURLs = *request.ImageUrls
	}
	if request.Link != nil && *request.Link != "" {
		if len(post.ImageURLs) > 0 {
			return model.Post{}, apperror.NewInvalid("a post has link or imageUrls, not both")
		}
		link, err := normalizeLink(*request.Link)
		if err != nil {
			return model.Post{}, err
		}
		post.Link = &link
	}

	if request.Type != api.PostTypePoll {
		if request.PollOptions != nil || request.PollClosesAt != nil || request.PollDurationHours != nil {
			return model.Post{}, apperror.NewInvalid("the poll fields require type poll, got %s", request.Type)
		}
		return post, nil
	}
	if err := checkPollOptions(request.PollOptions); err != nil {
		return model.Post{}, err
	}
	closesAt, err := getCloseTime(request, now)
	post.PollOptions, post.PollClosesAt = *request.PollOptions, &closesAt
	return post, err
}

// normalizeLink lowercases the scheme, which Android requires. It rejects credentials, which disguise the host.
func normalizeLink(link string) (string, error) {
	parsed, err := url.Parse(link)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") ||
		parsed.Hostname() == "" || parsed.User != nil || strings.ContainsFunc(link, unicode.IsSpace) {
		return "", apperror.New(apperror.Invalid, "invalid_link", "link must be an http or https URL without spaces or credentials")
	}
	return parsed.Scheme + link[len(parsed.Scheme):], nil
}

func checkPollOptions(options *[]string) error {
	if options == nil {
		return apperror.NewInvalid("a poll requires pollOptions")
	}
	for index, option := range *options {
		if slices.ContainsFunc((*options)[:index], func(earlier string) bool { return strings.EqualFold(earlier, option) }) {
			return apperror.New(apperror.Invalid, "duplicate_poll_option", "pollOptions.%d repeats an earlier option", index)
		}
	}
	return nil
}

func getCloseTime(request api.PostRequest, now time.Time) (time.Time, error) {
	if (request.PollClosesAt == nil) == (request.PollDurationHours == nil) {
		return time.Time{}, apperror.NewInvalid("a poll requires exactly one of pollClosesAt and pollDurationHours")
	}
	if request.PollDurationHours != nil {
		return now.Add(time.Duration(*request.PollDurationHours) * time.Hour), nil
	}
	duration := request.PollClosesAt.Sub(now)
	if duration < minPollDuration-closeTimeTolerance || duration > maxPollDuration+closeTimeTolerance {
		return time.Time{}, apperror.NewInvalid("pollClosesAt must be from 1 hour to 14 days after %s", now.Format(time.RFC3339))
	}
	return *request.PollClosesAt, nil
}
