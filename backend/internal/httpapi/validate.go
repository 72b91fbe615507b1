package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"zameel/internal/apperror"
	"zameel/internal/validation"
)

var parameterOptions = &openapi3filter.Options{SkipSettingDefaults: true}

func validateRequest(c *gin.Context, operation operation) error {
	if err := validateParameters(c, operation); err != nil {
		return err
	}
	if operation.RequestBody == nil {
		return nil
	}
	if c.Request.ContentLength > operation.maxBodyBytes {
		return &http.MaxBytesError{Limit: operation.maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)
	jsonContent := operation.RequestBody.Value.Content.Get(gin.MIMEJSON)
	if jsonContent == nil {
		return nil // The handler streams a multipart body.
	}

	body, err := io.ReadAll(c.Request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return apperror.NewInvalid("the request body is incomplete")
	}
	sanitized, err := validation.SanitizeJSON(body, jsonContent.Schema.Value)
	c.Request.Body = io.NopCloser(bytes.NewReader(sanitized))
	return err
}

func validateParameters(c *gin.Context, operation operation) error {
	// PostgreSQL rejects NUL and invalid UTF-8 in text.
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || strings.ContainsRune(query, 0) || !utf8.ValidString(query) {
		return apperror.NewInvalid("the query string is not UTF-8 text without NUL characters")
	}
	removeEmptyParameters(c.Request.URL, operation)
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: map[string]string{}, Options: parameterOptions}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range operation.Parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return apperror.NewInvalid("%s: %s", parameter.Value.Name, validation.DescribeError(err))
		}
	}
	return nil
}

// removeEmptyParameters makes "?sort=" equal to no sort, unless the contract gives the empty value a meaning.
func removeEmptyParameters(requestURL *url.URL, operation operation) {
	query := requestURL.Query()
	for _, parameter := range operation.Parameters {
		if name := parameter.Value.Name; !parameter.Value.AllowEmptyValue && slices.Equal(query[name], []string{""}) {
			query.Del(name)
			requestURL.RawQuery = query.Encode()
		}
	}
}
