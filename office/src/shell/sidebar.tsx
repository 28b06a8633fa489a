import { getErrorMessage } from '@rumbu/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Home, LogOut, Menu } from 'react-feather';
import { Link, NavLink, useNavigate } from 'react-router';
import { TwoLine, useToast } from '../kit';
import { NAVIGATION_GROUPS, type NavigationEntry } from './section';
import { signOut, useStaffUser } from './session';
import { createWaitingCountQuery } from './waiting-counts';
import { Wordmark } from './wordmark';

function NavigationLink({ entry }: { entry: NavigationEntry }): ReactNode {
  const { data: waitingCount = 0 } = useQuery(createWaitingCountQuery(entry));
  return (
    <NavLink to={entry.path} className="navigation-link">
      <entry.icon size={18} aria-hidden />
      {entry.label}
      {waitingCount > 0 && (
        <span className="count-badge">
          {waitingCount}
          <span className="visually-hidden"> waiting</span>
        </span>
      )}
    </NavLink>
  );
}

function SidebarFooter(): ReactNode {
  const user = useStaffUser();
  const showToast = useToast();
  const navigate = useNavigate();
  const signOutMutation = useMutation({
    mutationFn: signOut,
    // The next user may have a role that cannot open this page.
    onSuccess: () => navigate('/'),
    onError: (error) => showToast(`You are still signed in. ${getErrorMessage(error)}`, 'danger'),
  });
  return (
    <div className="sidebar-footer">
      <TwoLine
        title={<Link to="/profile">{user.fullName}</Link>}
        caption={user.employerName ?? 'Administrator'}
      />
      <button
        type="button"
        className="icon-button"
        aria-label="Sign out"
        title="Sign out"
        onClick={() => signOutMutation.mutate()}
      >
        <LogOut size={18} aria-hidden />
      </button>
    </div>
  );
}

export function Sidebar({ entries }: { entries: NavigationEntry[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = NAVIGATION_GROUPS.filter((group) =>
    entries.some((entry) => entry.group === group),
  );
  return (
    <header className="sidebar" data-expanded={isExpanded}>
      <div className="sidebar-header">
        <Wordmark />
        <button
          type="button"
          className="icon-button menu-button"
          aria-label="Menu"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          <Menu size={20} aria-hidden />
        </button>
      </div>
      <nav aria-label="Main" className="navigation" onClick={() => setIsExpanded(false)}>
        <div>
          <NavLink to="/" end className="navigation-link">
            <Home size={18} aria-hidden />
            Overview
          </NavLink>
        </div>
        {groups.map((group) => (
          <div key={group}>
            <p className="capitals">{group}</p>
            {entries
              .filter((entry) => entry.group === group)
              .map((entry) => (
                <NavigationLink key={entry.path} entry={entry} />
              ))}
          </div>
        ))}
      </nav>
      <SidebarFooter />
    </header>
  );
}
