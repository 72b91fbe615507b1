package catalogimport

import (
	"math"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/language"

	"zameel/api"
	"zameel/internal/entrytext"
	"zameel/internal/model"
	"zameel/internal/textnorm"
)

const maxURLLength = 500

var (
	hostPattern       = regexp.MustCompile(`^[\pL\pM\pN_-]+(\.[\pL\pM\pN_-]+)+$`)
	wwwPattern        = regexp.MustCompile(`^www\d*\.`)
	decimalCharacters = strings.NewReplacer(",", ".", "٫", ".", "−", "-")
)

func parseUniversity(source *row) *model.University {
	name, foldedName := source.parseRequiredText("name", maxNameLength)
	university := &model.University{
		Name:        name,
		NameAr:      source.parseText("name_ar", maxNameLength),
		CountryCode: parseCountryCode(source),
		City:        source.parseText("city", maxNameLength),
		Lat:         parseCoordinate(source, "lat", 90),
		Lng:         parseCoordinate(source, "lng", 180),
		Domains:     parseDomains(source),
		Website:     parseWebsite(source),
		SourceID:    source.parseText("source_id", maxNameLength),
		Status:      api.EntryStatusApproved,
	}
	if (source.getCell("lat") == "") != (source.getCell("lng") == "") {
		source.addFault("lat and lng must both be set or both be empty")
	}
	aliases := cleanCells(strings.Split(source.getCell("aliases"), "|"))
	university.Aliases = entrytext.AddAliases(nil, []string{name, university.NameAr}, aliases)
	university.ID = buildID(university.SourceID, university.CountryCode, foldedName,
		textnorm.Fold(university.City), strings.Join(listHosts(university), " "))
	return university
}

func parseCountryCode(source *row) string {
	cell := source.getCell("country_code")
	region, err := language.ParseRegion(cell)
	if region = region.Canonicalize(); err != nil || !region.IsCountry() {
		source.addFault("country_code %q is not an ISO 3166 country code, such as SA", cell)
	}
	return region.String()
}

// parseCoordinate accepts a decimal comma, since a coordinate has no thousands separator.
func parseCoordinate(source *row, column string, limit float64) *float64 {
	cell := source.getCell(column)
	if cell == "" {
		return nil
	}
	degrees, err := strconv.ParseFloat(decimalCharacters.Replace(textnorm.ToASCIIDigits(cell)), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > limit {
		source.addFault("%s %q is not a number from -%g to %g", column, cell, limit, limit)
	}
	return &degrees
}

func parseDomains(source *row) []string {
	var domains []string
	isSeparator := func(character rune) bool { return strings.ContainsRune("|,; ", character) }
	for item := range strings.FieldsFuncSeq(source.getCell("domains"), isSeparator) {
		if domain := getHost(item); domain == "" {
			source.addFault("domains has %q, which is not a domain name", item)
		} else if !slices.Contains(domains, domain) {
			domains = append(domains, domain)
		}
	}
	return domains
}

func parseWebsite(source *row) string {
	cell := source.parseText("website", maxURLLength)
	if cell == "" {
		return ""
	}
	if getHost(cell) == "" {
		source.addFault("website %q is not an http or https address", cell)
	}
	return addScheme(cell)
}

func addScheme(address string) string {
	if strings.Contains(address, "://") {
		return address
	}
	return "https://" + address
}

// getHost returns the lower-case host, without "www.", of a domain or an http(s) URL, or an empty string.
func getHost(address string) string {
	parsed, err := url.Parse(addScheme(address))
	if err != nil || parsed.Scheme != "http" && parsed.Scheme != "https" {
		return ""
	}
	host := wwwPattern.ReplaceAllString(strings.TrimSuffix(strings.ToLower(parsed.Hostname()), "."), "")
	if !hostPattern.MatchString(host) {
		return ""
	}
	return host
}

// listHosts returns the university's domains and the host of its website, sorted and distinct.
func listHosts(university *model.University) []string {
	hosts := slices.Clone(university.Domains)
	if host := getHost(university.Website); host != "" {
		hosts = append(hosts, host)
	}
	slices.Sort(hosts)
	return slices.Compact(hosts)
}
